"""Simulates a phone's photo of a printed page."""

from random import Random

import cv2
import numpy as np
from PIL import Image


def photograph_page(page: Image.Image, random: Random) -> Image.Image:
    """Put `page` on a desk, with rotation, perspective, a shadow, blur and sensor noise."""
    width, height = page.size
    corners = np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32)
    rotation = cv2.getRotationMatrix2D((width / 2, height / 2), random.uniform(-6, 6), 0.85)
    jitter = [[random.uniform(-0.02, 0.02) * width for _ in range(2)] for _ in corners]
    moved_corners = (corners @ rotation[:, :2].T + rotation[:, 2] + jitter).astype(np.float32)
    transform = cv2.getPerspectiveTransform(corners, moved_corners)
    photo = cv2.warpPerspective(np.asarray(page), transform, page.size, borderValue=(110, 80, 60))

    rows, columns = np.mgrid[:height, :width]
    shadow = 1 / (1 + np.exp((random.uniform(0.2, 0.7) * width - columns - rows / 3) / 50))
    lighting = (0.92 - 0.35 * shadow - 0.1 * rows / height)[..., None] * [1, 0.97, 0.9]
    noise = np.random.default_rng(random.getrandbits(32)).normal(0, 5, photo.shape)
    pixels = np.clip(cv2.GaussianBlur(photo, (0, 0), 1.1) * lighting + noise, 0, 255)
    return Image.fromarray(pixels.astype(np.uint8))
