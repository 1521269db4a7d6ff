from fieldroom.streams.sdp import remove_candidates

FINGERPRINT = ":".join(["AB"] * 32)
OFFER = f"""v=0
o=- 1 1 IN IP4 127.0.0.1
s=-
t=0 0
a=group:BUNDLE 0
m=video 9 UDP/TLS/RTP/SAVPF 96 102
c=IN IP4 0.0.0.0
a=candidate:1 1 udp 1 127.0.0.1 9 typ host
a=ice-ufrag:test
a=ice-pwd:0123456789012345678901234
a=fingerprint:sha-256 {FINGERPRINT}
a=setup:actpass
a=mid:0
a=sendrecv
a=rtcp-mux
a=rtpmap:96 VP8/90000
a=rtpmap:102 H264/90000
a=fmtp:102 level-asymmetry-allowed=1;packetization-mode=1;profile-level-id=42e01f
""".replace("\n", "\r\n")


async def send_offer(client, url, offer=OFFER):
    headers = {"Content-Type": "application/sdp"}
    return await client.post(url, content=remove_candidates(offer), headers=headers)
