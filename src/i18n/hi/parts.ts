import type * as en from '../en/parts';
import type { Translation } from '../translation';

export const parts: Translation<typeof en.parts> = {
    title: 'पार्ट',
    choose: 'पार्ट चुनें',
    search: 'नाम, SKU या बारकोड',
    emptyTitle: 'अभी कोई पार्ट नहीं',
    emptyMessage: 'जो पार्ट आप बेचते हैं उन्हें एक-एक करके जोड़ें, या Excel या CSV फ़ाइल से एक साथ इंपोर्ट करें।',
    pickerEmptyMessage: 'अपना पहला पार्ट जोड़ें, फिर बैच बनाना जारी रखें।',
    new: 'नया पार्ट',
    edit: 'पार्ट में बदलाव',
    name: 'पार्ट का नाम',
    nameHint: 'यह लेबल पर छपता है और मैकेनिक को दिखता है।',
    sku: 'SKU (पार्ट नंबर)',
    skuHint: 'आपका अपना पार्ट नंबर, जैसे BP-2041',
    barcode: 'बारकोड',
    barcodeHint: 'डिब्बे पर छपा कंपनी का बारकोड, पार्ट जाँचने के लिए।',
    scanBarcode: 'बारकोड स्कैन करें',
    scanBarcodeHint: 'कैमरा डिब्बे के बारकोड पर रखें',
    save: 'पार्ट सेव करें',
    saved: 'पार्ट सेव हो गया',
    import: {
        action: 'इंपोर्ट',
        title: 'पार्ट इंपोर्ट करें',
        intro: 'एक ही फ़ाइल से सारे पार्ट जोड़ें या अपडेट करें। सेव होने से पहले आप प्रीव्यू देखेंगे।',
        help: {
            title: 'फ़ाइल ऐसी होनी चाहिए',
            firstSampleName: 'ब्रेक पैड सेट',
            secondSampleName: 'ऑयल फ़िल्टर',
            headings: 'Name और SKU हेडिंग ज़रूरी हैं, किसी भी क्रम में। Barcode ज़रूरी नहीं है।',
            matching: 'जो SKU पहले से है, उसका पार्ट अपडेट होगा। कुछ भी हटेगा नहीं।',
            barcode: 'Excel में SKU और Barcode कॉलम को Text फ़ॉर्मेट में रखें, ताकि कोई अंक न छूटे।',
            limits: 'Excel (.xlsx) या CSV, ज़्यादा से ज़्यादा 50,000 लाइन और {{maxSize}}।'
        },
        choose: 'फ़ाइल चुनें',
        chooseAnother: 'दूसरी फ़ाइल चुनें',
        checking: 'फ़ाइल जाँची जा रही है',
        notChecked: 'फ़ाइल की जाँच नहीं हो पाई',
        nothingImported: 'कुछ भी इंपोर्ट नहीं हुआ',
        tooLarge: 'यह फ़ाइल {{maxSize}} से बड़ी है। बाकी शीट और फ़ोटो हटाएँ, या इसे छोटी फ़ाइलों में बाँटें।',
        preview: 'प्रीव्यू',
        rowAction: { create: 'नया', update: 'बदला', unchanged: 'पहले जैसा' },
        andMore: 'इनके अलावा {{omittedCount, number}} और',
        upToDate: 'आपके पार्ट पहले से इस फ़ाइल जैसे हैं, इसलिए इंपोर्ट करने को कुछ नहीं है।',
        confirm_one: '{{count, number}} पार्ट इंपोर्ट करें',
        confirm_other: '{{count, number}} पार्ट इंपोर्ट करें',
        done_one: '{{count, number}} पार्ट इंपोर्ट हो गया',
        done_other: '{{count, number}} पार्ट इंपोर्ट हो गए',
        fixRows_one: 'फ़ाइल में {{count, number}} गलती ठीक करें, सेव करें और उसे दोबारा चुनें।',
        fixRows_other: 'फ़ाइल में {{count, number}} गलतियाँ ठीक करें, सेव करें और उसे दोबारा चुनें।',
        row: 'लाइन {{rowNumber}}',
        column: { name: 'नाम', sku: 'SKU', barcode: 'बारकोड' },
        rowError: {
            required: { cause: 'सेल खाली है', fix: 'हर पार्ट का नाम और SKU ज़रूरी है। उसे भरें या लाइन हटा दें।' },
            too_long: {
                cause: 'लिखा हुआ बहुत लंबा है',
                fix: 'नाम में {{partName}} और SKU या बारकोड में {{sku}} अक्षर तक हो सकते हैं।'
            },
            scientific_notation: {
                cause: 'Excel ने लंबा नंबर छोटा कर दिया',
                fix: 'आखिरी अंक खो गए हैं। कॉलम को Text फ़ॉर्मेट में करें, फिर नंबर दोबारा लिखें।'
            },
            garbled_text: {
                cause: 'सेव करते समय अक्षर बिगड़ गए',
                fix: 'अपनी असली फ़ाइल को .xlsx या “CSV UTF-8” में दोबारा सेव करें।'
            },
            formula_error: { cause: 'फ़ॉर्मूला में गड़बड़ है', fix: 'फ़ॉर्मूला ठीक करें या उसकी जगह सीधे लिखें।' },
            extra_cells: {
                cause: 'हेडिंग से ज़्यादा सेल हैं',
                fix: 'जिस नाम में कॉमा है उसे डबल कोट में रखें, या .xlsx में सेव करें।'
            },
            unbalanced_quote: {
                cause: 'डबल कोट बंद नहीं हुआ',
                fix: 'कोट बंद करें या हटाएँ, या .xlsx में सेव करें।'
            },
            duplicate: {
                cause: 'यह ऊपर की लाइन में भी है',
                fix: 'हर SKU और बारकोड एक ही बार आ सकता है। दोहराया हुआ ठीक करें या हटाएँ।'
            },
            taken: {
                cause: 'यह बारकोड दूसरे पार्ट का है',
                fix: 'इसे फ़ाइल में ठीक करें, या पार्ट की लिस्ट में खोजकर वहाँ से हटाएँ।'
            }
        }
    }
};
