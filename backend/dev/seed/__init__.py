"""Invented academies, people and numbers for development and end-to-end tests."""
