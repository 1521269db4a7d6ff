import assets from './assets.json';
import auth from './auth.json';
import capture from './capture.json';
import common from './common.json';
import errors from './errors.json';
import folders from './folders.json';
import importing from './importing.json';
import library from './library.json';
import map from './map.json';
import operations from './operations.json';
import profile from './profile.json';
import servers from './servers.json';
import storage from './storage.json';
import trash from './trash.json';
import uploads from './uploads.json';

export const en = {
  assets,
  auth,
  capture,
  common,
  errors,
  folders,
  importing,
  library,
  map,
  operations,
  profile,
  servers,
  storage,
  trash,
  uploads,
};
