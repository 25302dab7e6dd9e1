"""A subject is the lead or company that a card, note, follow-up or activity belongs to."""
