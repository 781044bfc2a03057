* { box-sizing: border-box; }
body { margin: 0; background: var(--wallpaper); color: var(--text); font-family: var(--font), "Noto Sans CJK TC"; }
header, footer { position: fixed; z-index: 1; width: 100%; background: var(--bar); }
header { top: 0; }
header div { display: flex; justify-content: space-between; padding: 13px 24px; font-size: 16px; font-weight: 600; }
footer { bottom: 0; padding: 8px 12px 30px 48px; }
footer div { padding: 8px 14px; border-radius: 18px; background: var(--incoming); color: var(--muted); }
main { padding: 100px 10px; }
small { color: var(--muted); font-size: 11px; white-space: pre; }
.separator { margin: 8px; text-align: center; }
.row { display: flex; gap: 6px; align-items: flex-end; margin: 8px 0; }
.avatar { flex: none; align-self: flex-start; width: 32px; height: 32px; border-radius: 50%; background: linear-gradient(#e96, #549); }
.bubble { max-width: 68%; padding: 8px 12px; border-radius: 17px; background: var(--incoming); line-height: 1.35; white-space: pre-wrap; overflow-wrap: anywhere; }
.outgoing { flex-direction: row-reverse; }
.outgoing .bubble { background: var(--outgoing); color: var(--outgoing-text); }
.sender { margin: 8px 0 -6px 40px; }

.line-light { --wallpaper: #8cabd9; --bar: #8cabd9; --incoming: #fff; --outgoing: #6de67b; --text: #111; --outgoing-text: #111; --muted: #4a5a73; }
.line-dark { --wallpaper: #111; --bar: #111; --incoming: #555; --outgoing: #86d97b; --text: #fff; --outgoing-text: #111; --muted: #999; }
.whatsapp-light { --wallpaper: repeating-radial-gradient(#efe7de 0 20px, #e6ddd2 21px 22px); --bar: #f6f6f6; --incoming: #fff; --outgoing: #d9fdd3; --text: #111b21; --outgoing-text: #111b21; --muted: #667781; }
.whatsapp-dark { --wallpaper: #0b141a; --bar: #1c1c1e; --incoming: #202c33; --outgoing: #005c4b; --text: #e9edef; --outgoing-text: #e9edef; --muted: #8696a0; }
.messages-light { --wallpaper: #fff; --bar: #f7f7f7; --incoming: #e9e9eb; --outgoing: #0b84fe; --text: #000; --outgoing-text: #fff; --muted: #8a8a8e; }
.messages-dark { --wallpaper: #000; --bar: #121212; --incoming: #26252a; --outgoing: #34c759; --text: #fff; --outgoing-text: #fff; --muted: #8d8d93; }
[class^="whatsapp"] .bubble { max-width: 82%; border-radius: 8px; box-shadow: 0 1px 1px #0002; }
[class^="whatsapp"] .bubble small { float: right; margin: 7px -3px -4px 10px; }
[class^="whatsapp"] .bubble b { display: block; color: #d3396d; font-size: 13px; }
[class^="messages"] .bubble { max-width: 75%; }

.printout { --wallpaper: #fff; --text: #222; padding: 50px; line-height: 1.6; white-space: pre-wrap; }
