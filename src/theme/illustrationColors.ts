// The shape and colours of photos and of the illustrations that replace them.

export const PHOTO_ASPECT_RATIO = 16 / 9;
