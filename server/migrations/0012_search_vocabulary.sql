-- The vocabulary of the stone trade, model-written. Each line is a term and its aliases.
-- A two-word alias is written as one word ("sand stone" as "sandstone").

-- Stones and products
CALL add_trade_words('
marble marbles marbal marbel sangmarmar sangemarmar मार्बल मार्बल्स मारबल संगमरमर संगेमरमर
granite granites grenite granit grenait ग्रेनाइट ग्रेनाईट ग्रेनाइट्स ग्रैनाइट
sandstone sandstones balua baluapatthar सैंडस्टोन सेंडस्टोन बलुआ
limestone limestones chuna chunapatthar लाइमस्टोन चूना
slate slates स्लेट
quartzite quartzites क्वार्टज़ाइट क्वार्ट्ज़ाइट
quartz क्वार्ट्ज़
onyx onex ओनिक्स
travertine travertino ट्रैवर्टीन ट्रेवर्टाइन
basalt बेसाल्ट
soapstone सोपस्टोन
tile tiles टाइल टाइल्स टाईल
cladding claddings elevation क्लैडिंग एलिवेशन
countertop countertops worktop kitchentop platform काउंटरटॉप काउंटर प्लेटफ़ॉर्म
block blocks ब्लॉक
carving carvings carved nakkashi nakashi नक्काशी कार्विंग
temple temples mandir मंदिर मन्दिर टेंपल
statue statues idol murti moorti मूर्ति मूर्ती
jali jaali जाली
pillar pillars khamba खंभा पिलर
fountain fountains favvara फव्वारा
cobble cobbles cobblestone कॉबल
pebble pebbles पेबल
step steps stair stairs staircase seedhi सीढ़ी
chaukhat chokhat doorframe चौखट
basin basins washbasin बेसिन
inlay इनले
mosaic मोज़ेक
paving paver pavers पेविंग
kitchen rasoi किचन रसोई
pooja puja पूजा
');

-- Origins and varieties
CALL add_trade_words('
makrana makarana मकराना
albeta albetta अलबेटा अल्बेटा
dungri doongri dungari डूंगरी डुंगरी
kumari कुमारी
morwad morwar morvad मोरवड़ मोरवाड़
agaria agariya आगरिया अगरिया
rajnagar राजनगर
jhanjhar jhanjar झांझर
nizarna nijharna निझरना
dharmeta धर्मेटा
andhi आंधी
aarna arna आरना
banswara banswada बांसवाड़ा
ambaji अंबाजी अम्बाजी
katni कटनी
udaipur उदयपुर
kesariyaji kesariaji केसरियाजी
bidasar बीदासर
rainforest रेनफ़ॉरेस्ट
bhainslana bheslana भैंसलाना
toronto torento टोरंटो
wonder वंडर
statuario satvario satuario satwario स्टैचुआरियो सतवारियो
carrara karara कैरारा करारा
calacatta calacata कैलाकाटा
botticino bottochino botochino बोटिचिनो बोटोचिनो
dyna daina diana डायना
perlato पर्लाटो
marquina markina मार्क्विना मरकीना
emperador एम्परेडोर एम्पेराडोर
crema क्रेमा
marfil मार्फ़िल
armani अरमानी
michelangelo michaelangelo माइकलएंजेलो
volakas वोलाकस
thassos थासोस
portoro पोर्टोरो
italian italy इटालियन इटैलियन
vietnam वियतनाम
turkish टर्किश
imported इम्पोर्टेड इंपोर्टेड
indian desi इंडियन देसी भारतीय
galaxy गैलेक्सी गेलेक्सी
jet z zed जेट ज़ेड
absolute एब्सोल्यूट
telephone टेलीफ़ोन
tan टैन
steel स्टील
pearl पर्ल
alaska अलास्का
lakha लाखा
ilkal इलकल
jhansi झांसी
sadarahalli sadarhalli sadarali सदरहल्ली
viscount viscon विस्काउंट विस्कॉन
kashmir कश्मीर
colonial कोलोनियल
moon मून
river रिवर
rosy रोज़ी
chima cheema चीमा
crystal क्रिस्टल
paradiso पैराडिसो
hassan हासन
coffee कॉफ़ी
ruby रूबी
imperial इम्पीरियल
lavender लैवेंडर
sapphire सफ़ायर
jalore jalor जालोर जालौर
kota kotah कोटा
kadappa kadapa cuddapah cudappa kaddapa कडप्पा कडपा
tandur tandoor तंदूर तांडूर
shahabad shahbad शाहाबाद शाहबाद
jaisalmer jaiselmer जैसलमेर
dholpur dhaulpur धौलपुर धोलपुर
jodhpur जोधपुर
chittar chhitar छीतर
agra आगरा
bansi बंसी
paharpur pahadpur पहाड़पुर
mandana मंडाना
gwalior ग्वालियर
mint मिंट
kandla कांडला कंडला
bijolia bijoliya बिजोलिया बिजौलिया
lalitpur ललितपुर
teakwood teak sagwan टीकवुड सागवान
rainbow रेनबो
markapur मार्कापुर
himachal हिमाचल
autumn ऑटम
deoli देवली
taj ताज
mahal महल
azul अज़ुल
pure प्योर
');

-- Colors and finishes
CALL add_trade_words('
white safed safaid sufed सफ़ेद व्हाइट वाइट
black kala kaala kali kale काला काली काले ब्लैक
grey gray sleti saleti ग्रे स्लेटी सलेटी
beige cream ivory badami बेज क्रीम बादामी
brown bhura bhoora bhuri भूरा भूरी भूरे ब्राउन
red lal laal लाल रेड
pink gulabi गुलाबी पिंक
yellow peela pila peeli pili पीला पीली पीले येलो यलो
green hara हरा हरी हरे ग्रीन
blue neela nila neeli नीला नीली नीले ब्लू
multicolor multicolour multi rangbiranga बहुरंगी रंगबिरंगा मल्टीकलर
gold golden sunehra गोल्ड गोल्डन सुनहरा
silver सिल्वर
purple baingani पर्पल बैंगनी
polished polish polishing glossy chamakdar पॉलिश पॉलिश्ड पॉलिशिंग चमकदार
honed matt matte होन्ड मैट
leather leathered लेदर लैदर
lapato lapotra lappato lapatro लपाटो लैपाटो लपोत्रा
flamed flame फ़्लेम्ड फ़्लेम
brushed ब्रश्ड
sandblasted sandblast shotblast shotblasted सैंडब्लास्ट सैंडब्लास्टेड
natural rough kudrati नेचुरल नैचुरल प्राकृतिक रफ़ कुदरती
');

-- Services and firms
CALL add_trade_words('
service services seva सर्विस सेवा सेवाएँ
transport transporter transporters logistics freight dhulai bhada ट्रांसपोर्ट परिवहन ढुलाई भाड़ा
truck trucks lorry ट्रक
trailer trailers trola ट्रेलर ट्रोला
crane cranes hydra क्रेन हाइड्रा
labour labor labourer mazdoor majdoor लेबर मज़दूर
contractor contractors thekedar ठेकेदार कॉन्ट्रैक्टर
fitting fixing laying फ़िटिंग
mason mistri mistry karigar मिस्त्री कारीगर
hand हैंड
cutting cutter cutters katai कटिंग कटर कटाई
blade blades ब्लेड
gangsaw गैंगसॉ
processing प्रोसेसिंग
grinding ghisai घिसाई
abrasive abrasives एब्रेसिव
tool tools auzar औज़ार टूल टूल्स
machinery machine machines मशीनरी मशीन
equipment equipments upkaran उपकरण
accountant accountants accounting accounts munim अकाउंटेंट मुनीम
gst जीएसटी
other अन्य
manufacturer manufacturers factory निर्माता फ़ैक्टरी फ़ैक्ट्री
supplier suppliers सप्लायर
trader traders vyapari ट्रेडर ट्रेडर्स व्यापारी
shree shri sri sree श्री
');

-- Stop words
CALL add_trade_words('
- stone stones patthar pathar pathhar पत्थर स्टोन स्टोन्स slab slabs patti स्लैब पट्टी
- price prices rate rates cost bhav kimat रेट भाव कीमत दाम best good cheap sasta सस्ता
- buy sale wholesale dealer dealers shop chahiye चाहिए quality finish फ़िनिश thick thickness मोटाई
- color colour rang रंग कलर floor flooring farsh फ़र्श फ़्लोरिंग per sqft
- a an and the of for with in at near from me mein ka ki ke se aur liye wala wali wale
- में का की के से और लिए वाला वाली वाले पास
');

-- Thicknesses, in each unit that buyers use
INSERT INTO search_words (word, term, is_trade_word)
SELECT amount || unit, amount * millimetres || 'mm', true
FROM (
    VALUES ('mm', 1, 100), ('मिमी', 1, 100), ('एमएम', 1, 100), ('cm', 10, 10), ('inch', 25, 4)
) AS units (unit, millimetres, max_amount),
generate_series(1, max_amount) AS amount;
