# MediaMTX 1.17 for Fieldroom. An MTX_<NAME> environment variable overrides a value.
logLevel: warn

# The API authorises members and relays their signalling, so it is the only user here.
# No password matches until MTX_AUTHINTERNALUSERS_0_PASS is set to FIELDROOM_MEDIAMTX_PASSWORD.
authMethod: internal
authInternalUsers:
  - user: fieldroom
    pass: sha256:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=
    permissions:
      - action: api
      - action: publish
      - action: read

api: true
apiAddress: 127.0.0.1:9997

rtspAddress: 127.0.0.1:8554
rtspTransports: [tcp]

webrtcAddress: 127.0.0.1:8889
# Phones send and receive media here: over UDP, or over TCP on networks that block UDP.
webrtcLocalUDPAddress: :8189
webrtcLocalTCPAddress: :8189
# Set MTX_WEBRTCADDITIONALHOSTS to the name or address at which phones reach that port.
webrtcIPsFromInterfaces: false
webrtcAdditionalHosts: [127.0.0.1]
# A camera can take several seconds to deliver its first frame.
webrtcTrackGatherTimeout: 10s

hls: false
rtmp: false
srt: false

pathDefaults:
  recordFormat: fmp4
  recordDeleteAfter: 0s

paths:
  all_others:
