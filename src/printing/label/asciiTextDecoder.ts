// fontkit constructs TextDecoder('ascii') on import, and Expo's TextDecoder accepts only UTF-8, a superset of ASCII.
globalThis.TextDecoder = class extends TextDecoder {
    constructor(label?: string, options?: TextDecoderOptions) {
        super(label === 'ascii' ? 'utf-8' : label, options);
    }
};
