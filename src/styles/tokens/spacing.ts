export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const GUTTER = SPACING.lg;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;

/** Centres a block and limits its width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/** The content column of a scrolling body: padded by the gutter, with its children 12 pt apart. */
export const BODY_COLUMN = { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, padding: GUTTER };
