/** Lower case with no diacritics, as people type in a hurry. Unicode does not decompose đ, or its look-alike ð. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đð]/g, 'd');
