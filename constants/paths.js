// expo-router decodes a parameter more than once, which would alter a student id that contains
// "%". No id contains a control character, so one can stand for "%" in the path.
const PERCENT_PLACEHOLDER = '\u007f';

/** Returns the student id for the `id` parameter of `PATHS.studentContact`. */
export function decodeStudentParam(param) {
  return param.replaceAll(PERCENT_PLACEHOLDER, '%');
}

function buildHref(pathname, params) {
  return { pathname, params };
}

export const PATHS = {
  today: '/',
  signIn: '/sign-in',
  serviceDetail: (id) => buildHref('/service/[id]', { id }),
  activeService: (id) => buildHref('/service/[id]/run', { id }),
  scanner: (id) => buildHref('/service/[id]/scan', { id }),
  serviceRecord: (id) => buildHref('/service/[id]/record', { id }),
  routeDetail: (id, driverCode, date) => buildHref('/route/[id]', { id, driverCode, date }),
  studentContact: (id) =>
    buildHref('/student/[id]', { id: id.replaceAll('%', PERCENT_PLACEHOLDER) }),
};
