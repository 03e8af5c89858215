import AsyncStorage from "@react-native-async-storage/async-storage";
import { billing } from "./billing";
import { brightness } from "./brightness";
import { crypto } from "./crypto";
import DatePicker from "./DatePicker";
import { deviceAuthentication } from "./deviceAuthentication";
import { cacheFiles, documentFiles } from "./files";
import { imagePicker } from "./imagePicker";
import { keepAwake } from "./keepAwake";

/** The `services` of `<App>` on a device. The dev entry and the tests replace some of them. */
export const deviceServices = {
  asyncStorage: AsyncStorage,
  billing,
  brightness,
  cacheFiles,
  crypto,
  DatePicker,
  deviceAuthentication,
  documentFiles,
  imagePicker,
  keepAwake,
};
