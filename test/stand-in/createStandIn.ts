import type { InputService } from '../../services/input/InputService';
import type { Clock } from './engine/clock';
import type { WallTime } from './engine/protocol';
import { FRESH_INSTALL_STATE, type PhoneState } from './phone/phoneState';
import { SimulatedPhone } from './phone/SimulatedPhone';
import { FIXED_WALL_TIME } from './phone/wallClock';
import type { ImageSource } from './service/createCatalogueCalls';
import { createInputService } from './service/createInputService';
import { Hardware } from './service/Hardware';
import { type ServiceFiles, ServiceProcess } from './service/ServiceProcess';

const BLANK_IMAGE_URI = 'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg"/>';

/** For Node, where nothing draws the phone. */
const BLANK_IMAGES: ImageSource = {
  drawAppIcon: () => BLANK_IMAGE_URI,
  drawScreenshot: async () => BLANK_IMAGE_URI,
};

type StandInOptions = {
  /** What differs from a fresh install. */
  state?: Partial<PhoneState>;
  serviceFiles?: ServiceFiles;
  wallTime?: WallTime;
  images?: ImageSource;
};

export type StandIn = {
  phone: SimulatedPhone;
  service: ServiceProcess;
  hardware: Hardware;
  input: InputService;
};

/** Creates an `InputService` on the real engine, with the simulated phone behind it. */
export function createStandIn(clock: Clock, options: StandInOptions = {}): StandIn {
  const { state, serviceFiles, wallTime = FIXED_WALL_TIME, images = BLANK_IMAGES } = options;
  const phone = new SimulatedPhone(clock, { ...FRESH_INSTALL_STATE, ...state }, wallTime);
  const service = new ServiceProcess(phone, serviceFiles);
  return {
    phone,
    service,
    hardware: new Hardware(phone, service),
    input: createInputService(phone, service, images),
  };
}
