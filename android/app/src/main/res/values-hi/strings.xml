<resources>
    <string name="accessibility_description">Lekhapal इसका उपयोग ऑटो-सेंड और बबल के लिए करता है। WhatsApp चैट खोलने के बाद 10 सेकंड तक यह जाँचता है कि चैट आपकी पार्टी की ही है, और फिर Send दबाता है। बबल पर टैप करने पर यह खुली चैट का नाम पढ़ता है। बबल दिखते समय यह देखता है कि सामने कौन-सा ऐप है। यह कोई संदेश नहीं पढ़ता, और दूसरे ऐप के अंदर कुछ नहीं देखता।</string>
    <string name="bubble_channel">बबल</string>
    <string name="bubble_description">Lekhapal से हिसाब भेजें</string>
    <string name="bubble_running">बबल चालू है</string>
    <string name="bubble_stop">बंद करें</string>
</resources>
