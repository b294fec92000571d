// The Latin subset is a quarter of the download of the full font.
export { default as titleFont } from '@fontsource/bitter/files/bitter-latin-600-normal.woff2';
