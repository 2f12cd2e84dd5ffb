"""Reads the console's HTML responses."""

import re

from markupsafe import Markup


def get_page_text(response):
    return Markup(response.text).striptags()


def get_field_errors(response):
    matches = re.findall(r'<p class="field-error" id="([^"]+)-error"[^>]*>(.*?)</p>', response.text, re.S)
    return {name: Markup(content).striptags() for name, content in matches}


def get_form_url(response):
    """Return the URL to which the first form in the page's content is submitted."""
    form_tag = re.search(r"<main.*?(<form[^>]*>)", response.text, re.S)[1]
    action = re.search(r'action="([^"]*)"', form_tag)
    return response.url.join(Markup(action[1]).unescape()) if action else response.url


def get_form_values(response):
    """Return, by name, the list of values that a browser would submit from the page's inputs."""
    values = {}
    for tag in re.findall(r"<input\b[^>]*>", response.text):
        attributes = {name: Markup(value).unescape() for name, value in re.findall(r'(\w+)="([^"]*)"', tag)}
        is_unchecked = attributes.get("type") in ("checkbox", "radio") and not re.search(r"\schecked\b", tag)
        if "name" in attributes and not is_unchecked:
            values.setdefault(attributes["name"], []).append(attributes.get("value", ""))
    return values


def list_row_names(response):
    return [Markup(name).unescape() for name in re.findall(r'class="row-link"[^>]*>(.*?)</a>', response.text)]
