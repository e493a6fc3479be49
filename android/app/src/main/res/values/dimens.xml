<resources>
    <dimen name="bubble_size">56dp</dimen>
</resources>
