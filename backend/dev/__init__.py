"""Development tooling. The server never imports it, and the wheel does not contain it."""
