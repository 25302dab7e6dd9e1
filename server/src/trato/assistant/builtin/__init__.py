"""The default engine. It matches vocabulary and is not a language model."""
