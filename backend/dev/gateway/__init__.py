"""A stand-in for the e-mail-to-SMS gateway: an SMTP server, delivery reports and an inbox page."""
