import { photoFiles } from '../native/files';
import { storage } from '../native/storage';
import { dropPost, showOwnPost } from '../posts/postCache';
import { composePrint } from '../print';
import { PhotoStore } from './photoStore';
import { Sender } from './sender';

// The app's one queue: the engine, joined to the device and to the cache.

export const store = new PhotoStore(storage, photoFiles);

export const sender = new Sender(store, {
  composePrint,
  onPosted: showOwnPost,
  onWithdrawn: dropPost,
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
});
