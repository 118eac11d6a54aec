// An Exif block whose one tag says "rotate 90° to view", as a phone held upright writes.
const EXIF = 'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';

/** A 3,000 × 1,500 JPEG that lies on its side. */
export async function sidewaysPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 1500 });
    const pen = canvas.getContext('2d');
    pen.fillStyle = 'teal';
    pen.fillRect(0, 0, 3000, 1500);
    return canvas.toDataURL('image/jpeg');
  });
  const plain = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([plain.subarray(0, 2), Buffer.from(EXIF, 'hex'), plain.subarray(2)]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export function storedPhotos(page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const photos = [];
    for await (const handle of (
      await root.getDirectoryHandle('photos', { create: true })
    ).values()) {
      const file = await handle.getFile();
      const { width, height } = await createImageBitmap(file);
      photos.push({ width, height, hasExif: (await file.text()).includes('Exif') });
    }
    return photos;
  });
}
