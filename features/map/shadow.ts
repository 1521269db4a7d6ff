/** Separates markers and controls from the map below them. */
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.2)';
