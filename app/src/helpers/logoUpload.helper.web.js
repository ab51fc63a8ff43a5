/** A browser's file goes as it is, and the server says if it cannot read it. */
export const toLogoUpload = async (photo) => photo.file;
