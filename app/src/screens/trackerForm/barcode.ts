export type CodeReader = {
  onCodes: (texts: (string | undefined)[]) => void;
  onError: () => void;
};

/** A box carries several codes: a serial, the SIM's number, a web address. The ID is a run of exactly 15 digits. */
export const deviceIdIn = (texts: (string | undefined)[]) =>
  texts
    .flatMap(text => text?.match(/\d+/g) ?? [])
    .find(digits => digits.length === 15);
