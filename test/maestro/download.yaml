appId: org.sacbe.guide
name: A download survives a relaunch
---
- launchApp:
    clearState: true
- runFlow: subflows/download-tulum.yaml
- launchApp
- tapOn: 'Tulum.*'
- assertVisible:
    text: 'Start tour'
    enabled: true
- tapOn: 'Ready for your visit.*'
- assertVisible: '.*Every story, picture and the map are here.*'
