appId: org.sacbe.guide
name: The first launch asks for the language once
---
- launchApp:
    clearState: true
- assertVisible: 'Deutsch.*'
- tapOn: 'English.*'
- extendedWaitUntil:
    visible: 'Tulum.*'
    timeout: 20000
- launchApp
- assertVisible: 'Maya sites'
