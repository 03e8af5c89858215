import "react-native-get-random-values";
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from "expo-crypto";
import { v4 as createUuid } from "uuid";

export const crypto = {
  createId: () => createUuid(),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  // Unlike getRandomBytes, getRandomValues never falls back to Math.random.
  getRandomUint32: () => getRandomValues(new Uint32Array(1))[0],
};
