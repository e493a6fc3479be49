<paths>
    <cache-path name="documents" path="documents/" />
</paths>
