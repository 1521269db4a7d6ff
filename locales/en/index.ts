import activity from './activity.json';
import assets from './assets.json';
import assetSharing from './assetSharing.json';
import attributes from './attributes.json';
import auth from './auth.json';
import canvas from './canvas.json';
import capture from './capture.json';
import chat from './chat.json';
import clips from './clips.json';
import common from './common.json';
import editor from './editor.json';
import errors from './errors.json';
import folders from './folders.json';
import importing from './importing.json';
import library from './library.json';
import map from './map.json';
import members from './members.json';
import operations from './operations.json';
import plan from './plan.json';
import playback from './playback.json';
import profile from './profile.json';
import room from './room.json';
import search from './search.json';
import servers from './servers.json';
import sessions from './sessions.json';
import storage from './storage.json';
import streaming from './streaming.json';
import tags from './tags.json';
import tasks from './tasks.json';
import trash from './trash.json';
import uploads from './uploads.json';

export const en = {
  activity,
  assetSharing,
  assets,
  attributes,
  auth,
  canvas,
  capture,
  chat,
  clips,
  common,
  editor,
  errors,
  folders,
  importing,
  library,
  map,
  members,
  operations,
  plan,
  playback,
  profile,
  room,
  search,
  servers,
  sessions,
  storage,
  streaming,
  tags,
  tasks,
  trash,
  uploads,
};
