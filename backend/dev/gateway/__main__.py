"""Runs the stand-in: `python -m dev.gateway --smtp-port 8025 --inbox-port 8026 --api-url URL`."""

import textwrap

import typer
import uvicorn

from dev.gateway.inbox import create_inbox_app
from dev.gateway.reports import open_reporter
from dev.gateway.smtp import TextHandler, run_smtp_server
from dev.gateway.texts import ReceivedText
from dev.processes import LOOPBACK_HOST
from dev.settings import build_dev_settings
from kkachi.phone import format_phone


def run_gateway(
    smtp_port: int = typer.Option(),
    inbox_port: int = typer.Option(),
    api_url: str = typer.Option(help="The API that gets the delivery reports."),
    delay_ms: int = typer.Option(0, min=0, help="How long the gateway takes to accept each text."),
) -> None:
    texts: list[ReceivedText] = []
    secret = build_dev_settings().delivery_report_secret.get_secret_value()
    with open_reporter(api_url, secret) as report_text:

        def receive_text(text: ReceivedText) -> None:
            texts.append(text)
            typer.echo(describe_text(text))
            report_text(text)

        with run_smtp_server(TextHandler(receive_text, delay_seconds=delay_ms / 1000), port=smtp_port):
            uvicorn.run(create_inbox_app(texts), host=LOOPBACK_HOST, port=inbox_port, log_level="warning")


def describe_text(text: ReceivedText) -> str:
    heading = f"Text from {text.sender_number} to {format_phone(text.phone)}"
    if text.jpeg_images:
        heading += f", images: {len(text.jpeg_images)}"
    if text.failure:
        heading += f", not delivered: {text.failure.detail}"
    content = f"[{text.title}]\n{text.body}" if text.title else text.body
    return f"{heading}\n{textwrap.indent(content, '  ')}"


if __name__ == "__main__":
    typer.run(run_gateway)
