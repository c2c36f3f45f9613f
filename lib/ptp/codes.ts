/** Every standard operation that the app sends. None of them changes the card or a setting. */
export const OPERATIONS = {
  getDeviceInfo: 0x1001,
  openSession: 0x1002,
  closeSession: 0x1003,
  getStorageIds: 0x1004,
  getObjectHandles: 0x1007,
  getObjectInfo: 0x1008,
  getObject: 0x1009,
  getPropertyValue: 0x1015,
  getPartialObject: 0x101b,
};

export const RESPONSES = {
  ok: 0x2001,
  sessionNotOpen: 0x2003,
  operationNotSupported: 0x2005,
  incompleteTransfer: 0x2007,
  invalidObjectHandle: 0x2009,
  accessDenied: 0x200f,
  storeNotAvailable: 0x2013,
  deviceBusy: 0x2019,
  sessionAlreadyOpen: 0x201e,
};

export const PROPERTIES = { batteryLevel: 0x5001, dateTime: 0x5011 };

export const OBJECT_ADDED_EVENT = 0x4002;
