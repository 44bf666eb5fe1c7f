function sanitizePhoneNumber(phone) {
  return phone.replace(/[^+\d]/g, '');
}

export function buildCallUrl(phone) {
  return `tel:${sanitizePhoneNumber(phone)}`;
}

export function buildSmsUrl(phone) {
  return `sms:${sanitizePhoneNumber(phone)}`;
}

/** Builds a link to driving directions. It contains coordinates only, never a name. */
export function buildDirectionsUrl({ lat, lng }, platform) {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving&dir_action=navigate`;
}
