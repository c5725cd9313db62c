appId: org.sacbe.guide
name: A story starts on arrival
---
- launchApp:
    clearState: true
- runFlow: subflows/download-tulum.yaml
# 70 m west of the first station, outside its 40 m radius.
- setLocation:
    latitude: 20.21517
    longitude: -87.43111
- tapOn: 'Start tour'
- assertVisible: 'Walk to a station to start its story.'
# A trigger needs two fixes in range, and setLocation may deliver only one.
- travel:
    points:
      - 20.21517,-87.43111
      - 20.21517,-87.43070
      - 20.21517,-87.43057
      - 20.21517,-87.43044
    speed: 3
- assertVisible: 'Open Welcome to the City of Dawn'
- assertVisible: 'Pause'
