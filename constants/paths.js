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
  studentContact: (id) => buildHref('/student/[id]', { id }),
};
