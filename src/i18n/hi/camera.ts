import type * as en from '../en/camera';
import type { Translation } from '../translation';

export const camera: Translation<typeof en.camera> = {
    torchOn: 'टॉर्च चालू करें',
    torchOff: 'टॉर्च बंद करें',
    checking: 'कोड की जाँच हो रही है…',
    typeCode: 'कोड लिखकर डालें',
    denied: {
        title: 'कैमरे की इजाज़त दें',
        message: 'Pinion कैमरे से सिर्फ़ पार्ट के कोड पढ़ता है। सेटिंग में जाकर कैमरे की इजाज़त चालू करें।'
    },
    failed: {
        title: 'कैमरा चालू नहीं हुआ',
        message: 'कोई और ऐप कैमरा चला रहा हो तो उसे बंद करके फिर कोशिश करें।'
    },
    shortCode: {
        title: 'कोड लिखें',
        message: 'यह लेबल पर QR कोड के नीचे छपा है।',
        label: 'लेबल का कोड',
        invalid: 'कोड में अंग्रेज़ी के 8 अक्षर और अंक होते हैं।'
    }
};
