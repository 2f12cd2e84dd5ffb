"""Server of the Kkachi academy app."""
