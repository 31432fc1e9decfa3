export const PAGE_SIZE = 20;
export const MAX_PAGE = 50;
export const DEFAULT_RADIUS_MI = 25;
export const MAX_RADIUS_MI = 50;
