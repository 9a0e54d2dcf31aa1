export const colors = {
  navy: '#233E55',
  slate: '#5D768B',
  page: '#F6F8FA',
  card: '#FFFFFF',
  onDark: '#FFFFFF',
  text: '#111827',
  muted: '#5F6673',
  border: '#E5E5E5',
  outline: '#8A94A0',
  field: '#EEEEEE',
  band: '#EAEEF2',
  tint: '#EBF7F6',
  success: '#18A558',
  successText: '#0F7A40',
  link: '#033EFF',
  warning: '#8F5400',
  warningTint: '#FFF4E0',
  danger: '#B42318',
  disabled: '#D5D9DE',
  night: '#1B2530',
  scrim: 'rgba(27, 37, 48, 0.6)',
};

export const GUTTER = 12;
/** The least width and height of anything that can be tapped. */
export const TARGET = 44;
/** Bars that never scroll grow only this much with the system font, to leave room for content. */
export const BAR_FONT_SCALE = 1.35;

/** Long names often differ only in the size at their end, so lists show this many lines. */
export const NAME_LINES = 4;

export const type = {
  caption: { fontSize: 12, color: colors.muted },
  note: { fontSize: 14, color: colors.muted },
  body: { fontSize: 15, color: colors.text },
  strong: { fontSize: 15, fontWeight: '700', color: colors.text },
  title: { fontSize: 17, fontWeight: '700', color: colors.text },
  figure: { fontSize: 19, fontWeight: '700', color: colors.text },
  display: { fontSize: 40, fontWeight: '700', color: colors.navy },
};

export const surfaces = {
  recordCard: {
    backgroundColor: colors.card,
    borderRadius: 12,
    padding: GUTTER,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
  lineCard: {
    backgroundColor: colors.card,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
  },
  field: { backgroundColor: colors.field, borderRadius: 8, minHeight: 46 },
  raised: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.22)' },
};

export const layout = {
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  centredText: { textAlign: 'center' },
};
