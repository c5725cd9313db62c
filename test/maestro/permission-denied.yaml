appId: org.sacbe.guide
name: A pin plays its story when location is denied
---
- launchApp:
    clearState: true
    permissions:
      location: deny
- runFlow: subflows/download-tulum.yaml
- tapOn: 'Start tour'
# On Android, `deny` only revokes the permission, so the system prompt still appears.
- runFlow:
    when:
      platform: Android
    commands:
      - tapOn: 'Don.t allow|Deny'
- assertVisible: 'Location isn’t allowed.*'
- tapOn: 'Station 10, El Castillo, not visited'
- tapOn: 'Play'
- assertVisible: 'Open El Castillo'
- assertVisible: 'Pause'
