import type { Device, ImagePickerResult, MembershipService } from '../../src/device';
import { createLocalMembershipService } from '../local-membership-service';

function replacePlans(getPlans: MembershipService['getPlans']): Partial<Device> {
  return { membershipService: { ...createLocalMembershipService(), getPlans } };
}

function replacePickerResult(result: ImagePickerResult): Partial<Device> {
  return { imagePicker: { pickImages: () => Promise.resolve(result) } };
}

function CrashingImageView(): never {
  throw new Error('The image view crashed');
}

/** Stand-ins for the states of a phone that a browser cannot enter. */
const DEVICE_FAULTS = {
  'no-billing': { membershipService: null },
  'plans-loading': replacePlans(() => new Promise(() => {})),
  'plans-failing': replacePlans(() => Promise.reject(new Error('The store is unavailable'))),
  'permission-denied': replacePickerResult({ status: 'permission_denied' }),
  'camera-unavailable': replacePickerResult({ status: 'camera_unavailable' }),
  'sharing-failing': {
    shareSheet: { shareFile: () => Promise.reject(new Error('The share sheet is unavailable')) },
  },
  'image-crashing': { ImageView: CrashingImageView },
} satisfies Record<string, Partial<Device>>;

export type DeviceFault = keyof typeof DEVICE_FAULTS;

/** Applies the fault that the `fault` parameter of `pageUrl` names, if any. */
export function applyDeviceFault(device: Device, pageUrl: string): Device {
  const fault = new URL(pageUrl).searchParams.get('fault') ?? '';
  return fault in DEVICE_FAULTS ? { ...device, ...DEVICE_FAULTS[fault as DeviceFault] } : device;
}
