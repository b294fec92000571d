export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const ARCHIVE_MIME_TYPE = 'application/zip';
