export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}
