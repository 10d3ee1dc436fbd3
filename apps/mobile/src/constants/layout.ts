export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { chip: 8, control: 12, card: 16, round: 999 } as const;

export const TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const COLUMN_WIDTH = 480;
