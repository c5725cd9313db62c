# Goes from the first launch to the Site Detail of a downloaded Tulum.
# A text selector is a regular expression for the whole label, and iOS joins a button's texts.
appId: org.sacbe.guide
---
- tapOn: 'English.*'
- extendedWaitUntil:
    visible: 'Tulum.*'
    timeout: 20000
- tapOn: 'Tulum.*'
- tapOn: 'Download · .*'
- extendedWaitUntil:
    visible: 'Ready offline.*'
    timeout: 120000
