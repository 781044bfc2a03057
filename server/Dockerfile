FROM python:3.11-slim-bookworm AS build
RUN pip install --no-cache-dir "poetry>=2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --no-cache --compile
COPY src src
RUN poetry install --only-root

FROM python:3.11-slim-bookworm
RUN apt-get update \
    && apt-get install --yes --no-install-recommends tesseract-ocr tesseract-ocr-script-hant tesseract-ocr-script-hans \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --create-home landside
WORKDIR /app
COPY --from=build /app ./
COPY migrations migrations
COPY gunicorn.conf.py ./
ENV PATH=/app/.venv/bin:$PATH FLASK_APP=landside.wsgi
USER landside
EXPOSE 8000
CMD ["gunicorn"]
