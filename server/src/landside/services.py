"""The collaborators that reach outside the process. Tests and the dev entry pass their own."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import cast

from flask import current_app

from landside.auth.code_generator import generate_random_code
from landside.auth.identity import IdentityVerifier, OidcIdentityVerifier, build_providers
from landside.auth.mail import Mailer, SmtpMailer
from landside.config import Config
from landside.extraction.language_model.client import LanguageModel
from landside.extraction.model_server import ModelServer
from landside.extraction.ocr.recognizer import TesseractRecognizer
from landside.extraction.recognition import TextRecognizer, Transcriber
from landside.extraction.speech.remote import RemoteTranscriber
from landside.extraction.speech.sphinx import SphinxTranscriber
from landside.geo.photon import PhotonStreetSearch, StreetSearch
from landside.geo.routing.estimator import RouteEstimator
from landside.geo.routing.route import RouteProvider
from landside.geo.routing.valhalla import ValhallaRouteProvider


@dataclass(frozen=True, kw_only=True)
class Services:
    mailer: Mailer
    generate_code: Callable[[str], str]
    identity_verifier: IdentityVerifier
    route_provider: RouteProvider
    street_search: StreetSearch | None
    text_recognizer: TextRecognizer
    transcriber: Transcriber
    language_model: LanguageModel | None


def build_services(config: Config) -> Services:
    """Build the production services. Nothing here opens a connection."""
    return Services(
        mailer=SmtpMailer(config),
        generate_code=generate_random_code,
        identity_verifier=OidcIdentityVerifier(build_providers(config)),
        route_provider=_build_route_provider(config),
        street_search=PhotonStreetSearch(config.photon_url) if config.photon_url else None,
        text_recognizer=TesseractRecognizer(),
        transcriber=_build_transcriber(config),
        language_model=_build_language_model(config),
    )


def _build_transcriber(config: Config) -> Transcriber:
    if not config.transcription_url:
        return SphinxTranscriber()
    return RemoteTranscriber(
        ModelServer(config.transcription_url, config.transcription_model, config.transcription_api_key)
    )


def _build_language_model(config: Config) -> LanguageModel | None:
    if not config.language_model_url:
        return None
    return LanguageModel(
        ModelServer(config.language_model_url, config.language_model_name, config.language_model_api_key)
    )


def _build_route_provider(config: Config) -> RouteProvider:
    estimator = RouteEstimator()
    return ValhallaRouteProvider(config.valhalla_url, estimator) if config.valhalla_url else estimator


def get_services() -> Services:
    return cast(Services, current_app.extensions["landside.services"])
