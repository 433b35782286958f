export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { control: 10, card: 12, sheet: 18, pill: 999 } as const;

export const sizes = {
  /** The smallest target for a gloved thumb. */
  target: 48,
  control: 52,
  sidePanelWidth: 380,
  /** From this width on, sheets become side panels. */
  wideLayoutWidth: 640,
  /** Below this height, the map's toolbar is hidden while a tool's panel is open. */
  shortLayoutHeight: 740,
  landscapePhoneHeight: 480,
} as const;

/** Centres content, and limits its width on a wide screen. */
export const readableColumn = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const shadows = {
  floating: '0 2px 8px rgba(2, 48, 71, 0.22)',
  sheet: '0 -2px 16px rgba(2, 48, 71, 0.18)',
} as const;
