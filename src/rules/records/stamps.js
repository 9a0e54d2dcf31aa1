// A stamp says when and on which device a field was written: `001799218748000.3f9a1c0b77de`.
// The time is padded, so the later of two stamps is the larger string.
const TIME_DIGITS = 15;
const STAMP = new RegExp(`^\\d{${TIME_DIGITS}}\\.[\\da-z-]{1,32}$`);

export const isStamp = value => typeof value === 'string' && STAMP.test(value);
export const stampTime = stamp => Number(stamp.slice(0, TIME_DIGITS));
export const stampDevice = stamp => stamp.slice(TIME_DIGITS + 1);

const stampOf = (time, deviceId) =>
  `${String(time).padStart(TIME_DIGITS, '0')}.${deviceId}`;

/** Always after the stamp that it replaces, so an edit wins even on a device with a slow clock. */
export function nextStamp(previous, clock) {
  const time = clock.now() + (clock.stampLead ?? 0);
  return stampOf(
    Math.max(time, previous ? stampTime(previous) + 1 : 0),
    clock.deviceId,
  );
}

/** A clock for values that only stand in: any real edit, however old, beats its stamps. */
export const atTimeZero = ({ deviceId }) => ({ deviceId, now: () => 0 });

/** The same device's stamp at the time that `correct` gives for its own. */
export const retimeStamp = (stamp, correct) =>
  stamp && stampOf(correct(stampTime(stamp)), stampDevice(stamp));

/** A missing stamp is earlier than any other. */
export const isLater = (stamp, other) => (stamp ?? '') > (other ?? '');
