import * as v from 'valibot';

const GORUSH_IOS = 1;
const GORUSH_ANDROID = 2;

/** The fields of gorush's `POST /api/push` that Quince uses, with gorush's limits. */
export const pushRequestSchema = v.object({
  notifications: v.pipe(
    v.array(
      v.object({
        tokens: v.pipe(v.array(v.string()), v.minLength(1), v.maxLength(500)),
        platform: v.picklist([GORUSH_IOS, GORUSH_ANDROID]),
        title: v.string(),
        message: v.string(),
        data: v.record(v.string(), v.string()),
      }),
    ),
    v.minLength(1),
    v.maxLength(100),
  ),
});

/** The text frame that the stand-in relay sends to a device, in place of APNs or FCM. */
export const deviceFrameSchema = v.object({
  title: v.string(),
  body: v.string(),
  data: v.record(v.string(), v.string()),
});
export type DeviceFrame = v.InferOutput<typeof deviceFrameSchema>;

/** A device opens a WebSocket at this path, followed by its token. */
export const DEVICE_PATH_PREFIX = '/devices/';
