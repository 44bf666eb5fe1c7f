// Computed values of the light palette's success and error colours.
export const GREEN = 'rgb(20, 108, 46)';
export const RED = 'rgb(179, 38, 30)';
