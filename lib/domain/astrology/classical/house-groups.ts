export const KENDRA_HOUSES = [1, 4, 7, 10];
export const TRIKONA_HOUSES = [1, 5, 9];
export const UPACHAYA_HOUSES = [3, 6, 10, 11];
export const DUSTHANA_HOUSES = [6, 8, 12];
