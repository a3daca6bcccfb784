"""Lakeside Home Health, a fictitious agency in Washington, DC."""
