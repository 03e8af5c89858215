import { launchImageLibraryAsync } from "expo-image-picker";

export const imagePicker = {
  /** Resolves with the URI of a copy in the cache, or with null if the user cancels. */
  async pickImage() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
    return canceled ? null : assets[0].uri;
  },
};
