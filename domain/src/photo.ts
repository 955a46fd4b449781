import {z} from 'zod';
import {idSchema} from './fields';

/** The app scales a photo down to this many pixels on its longer side. */
export const PHOTO_MAX_SIDE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 80;

/** The server's limit, which leaves room for clients that do not resize. */
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const storedPhotoSchema = z.object({id: idSchema});
