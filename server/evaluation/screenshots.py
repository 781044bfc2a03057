"""Renders a message as a chat screenshot or a photographed printout, with Chromium."""

import html
import subprocess
from io import BytesIO
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory

from PIL import Image

from evaluation.photos import photograph_page

STYLES = (
    "line-light",
    "whatsapp-light",
    "messages-light",
    "line-dark",
    "whatsapp-dark",
    "messages-dark",
    "printout",
)

_STYLESHEET = Path(__file__).with_name("chat.css").read_text(encoding="utf-8")
# CSS width and device pixel ratio of an iPhone 14, an iPhone SE and a Pixel.
_DEVICES = ((390, 3), (375, 2), (412, 2.625))
_FONTS = ("Liberation Sans", "Noto Sans CJK TC", "Nimbus Sans")
_CHINESE_LABELS = {
    "title": "機場接送群(128)",
    "sender": "阿宏",
    "reply": "收到",
    "read": "已讀",
    "day": "昨天 21:07",
}
_ENGLISH_LABELS = {
    "title": "Drivers",
    "sender": "Alex Reid",
    "reply": "OK",
    "read": "Read",
    "day": "Yesterday 21:07",
}


def render_screenshot(text: str, locale: str, style: str, random: Random) -> bytes:
    """Return a PNG or JPEG. A long message gives a long screenshot; device and font vary with `random`."""
    font_style = f"--font: '{random.choice(_FONTS)}'; font-size: {random.randint(15, 17)}px"
    line_count = sum(len(line.encode()) // 28 + 1 for line in text.split("\n"))
    if style == "printout":
        page = _capture_page(style, font_style, html.escape(text), (600, max(800, 28 * line_count)), 3)
        return _encode_image(photograph_page(page, random), "JPEG")
    width, pixel_ratio = random.choice(_DEVICES)
    body = _build_chat(text, style, _CHINESE_LABELS if locale.startswith("zh") else _ENGLISH_LABELS, random)
    page = _capture_page(style, font_style, body, (width, max(844, 26 * line_count + 400)), pixel_ratio)
    return _encode_image(page, random.choice(("PNG", "PNG", "JPEG")))


def _build_chat(text: str, style: str, labels: dict[str, str], random: Random) -> str:
    app = style.split("-")[0]
    paragraphs = text.split("\n\n") if random.random() < 0.5 else [text]
    rows = [_build_row(app, labels["reply"], labels, is_outgoing=True)]
    rows.append(f"<div class=separator><small>{labels['day']}</small></div>")
    rows += [_build_row(app, paragraph, labels, is_outgoing=False) for paragraph in paragraphs]
    rows.append(_build_row(app, labels["reply"], labels, is_outgoing=True))
    # Scrolling leaves the first bubble partly under the header.
    scroll_offset = random.choice((0, 30, 40))
    return (
        "<header><div><span>20:41</span><span>5G 82%</span></div>"
        f"<div>‹ {labels['title']}<span>☰</span></div>"
        f"</header><main style='margin-top: -{scroll_offset}px'>{''.join(rows)}</main>"
        "<footer><div>Aa</div></footer>"
    )


def _build_row(app: str, text: str, labels: dict[str, str], is_outgoing: bool) -> str:
    content, before, after, sender = html.escape(text), "", "", ""
    if app == "whatsapp":
        content = (
            f"{content}<small>20:15 ✓✓</small>"
            if is_outgoing
            else f"<b>{labels['sender']}</b>{content}<small>20:12</small>"
        )
    elif is_outgoing:
        after = f"<small>{labels['read']}\n20:15</small>"
    else:
        sender = f"<div class=sender><small>{labels['sender']}</small></div>"
        before, after = "<div class=avatar></div>", "<small>20:12</small>" if app == "line" else ""
    row_class = "row outgoing" if is_outgoing else "row"
    return f"{sender}<div class='{row_class}'>{before}<div class=bubble>{content}</div>{after}</div>"


def _capture_page(
    style: str, font_style: str, body: str, size: tuple[int, int], pixel_ratio: float
) -> Image.Image:
    width, height = size
    # Chromium's window has a minimum width and its own frame, so the page is a fixed box in a larger window.
    box_style = f"{font_style}; width: {width}px; height: {height}px; contain: strict"
    head = f"<!doctype html><meta charset=utf-8><style>html {{ background: #fff }} {_STYLESHEET}</style>"
    document = f'{head}<body class={style} style="{box_style}">{body}'
    with TemporaryDirectory() as directory:
        page_path, image_path = Path(directory, "page.html"), Path(directory, "page.png")
        page_path.write_text(document, encoding="utf-8")
        options = [
            f"--user-data-dir={directory}",
            f"--window-size={width + 200},{height + 200}",
            f"--force-device-scale-factor={pixel_ratio}",
            f"--screenshot={image_path}",
        ]
        command = [
            "chromium",
            "--headless",
            "--no-sandbox",
            "--disable-lcd-text",
            *options,
            page_path.as_uri(),
        ]
        subprocess.run(command, capture_output=True, check=True)
        return Image.open(image_path).convert("RGB").crop((0, 0, width * pixel_ratio, height * pixel_ratio))


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=80)
    return buffer.getvalue()
