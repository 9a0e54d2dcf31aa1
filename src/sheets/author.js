/** The author that exported workbooks name, by which import knows them. */
export const AUTHOR = 'Stock Count';
